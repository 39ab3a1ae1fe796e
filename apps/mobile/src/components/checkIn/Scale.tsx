import type { Range } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, Row } from '@/components/ui';

const MOST_IN_A_ROW = 6;

type Props = {
  label: string;
  range: Range;
  value: number | null;
  /** Tapping the chosen score again takes it back. */
  onChange: (value: number | null) => void;
};

export function Scale({ label, range: { min, max }, value, onChange }: Props): ReactElement {
  const scores = Array.from({ length: max - min + 1 }, (_, at) => min + at);
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={label}>
      {scores.map((score) => (
        <Chip
          key={score}
          numeral
          label={String(score)}
          selected={score === value}
          style={[styles.score, scores.length > MOST_IN_A_ROW && styles.fiveInARow]}
          onPress={() => onChange(score === value ? null : score)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  score: { flexGrow: 1, flexBasis: 0 },
  fiveInARow: { flexBasis: '17%' },
});
