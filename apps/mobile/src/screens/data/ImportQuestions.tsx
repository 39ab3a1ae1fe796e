import { DATE_ORDERS, IMPORT_QUESTIONS } from '@rackside/domain/transfer';
import { UNITS } from '@rackside/domain/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Segmented, Text } from '@/components/ui';

import type { Choices } from './useImport';

type Question = keyof typeof IMPORT_QUESTIONS;

const ANSWERS = { dateOrder: DATE_ORDERS, unit: UNITS };
const QUESTIONS = Object.keys(ANSWERS) as Question[];

export function questionIn(error: Error | null): Question | undefined {
  return QUESTIONS.find((question) => error?.message.startsWith(IMPORT_QUESTIONS[question]));
}

type Props = {
  error: Error | null;
  choices: Choices;
  onChoose: (change: Partial<Choices>) => void;
};

/** What the file leaves open. An answered question stays, so that the answer can be changed. */
export function ImportQuestions({ error, choices, onChoose }: Props): ReactElement[] {
  const { t } = useTranslation();
  const open = questionIn(error);
  return QUESTIONS.filter((question) => question === open || choices[question]).map((question) => (
    <Card key={question}>
      <Text variant="heading">{t(`data.question.${question}`)}</Text>
      {question === open && <Text tone="muted">{error?.message}</Text>}
      <Segmented
        label={t(`data.question.${question}`)}
        options={ANSWERS[question].map((value) => ({ value, label: t(`data.question.${value}`) }))}
        value={choices[question] ?? ''}
        onChange={(answer) => onChoose({ [question]: answer })}
      />
    </Card>
  ));
}
