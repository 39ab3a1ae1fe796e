import type { Outline } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, goBack, Loaded, LoadingState, Screen } from '@/components/ui';
import { useFirstPull } from '@/hooks/useFirstPull';
import { useOutline } from '@/hooks/usePrograms';
import { useUser } from '@/hooks/useUser';
import { useIsDesk } from '@/theme';

import { BuilderSheets } from './BuilderSheets';
import { DeskBuilder } from './DeskBuilder';
import { PhoneBuilder } from './PhoneBuilder';
import { useBuilder } from './useBuilder';

export function ProgramBuilderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useOutline(id);
  const hasEverything = useFirstPull(useUser().id);
  if (query.data) return <ProgramBuilder outline={query.data} />;
  return (
    <Screen back title={t('programs.builder.title')}>
      <Loaded query={query}>
        {() =>
          !hasEverything ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="trash-outline"
              title={t('programs.builder.gone.title')}
              message={t('programs.builder.gone.message')}
            >
              <Button variant="secondary" label={t('common.back')} onPress={goBack} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

function ProgramBuilder({ outline }: { outline: Outline }): ReactElement {
  const builder = useBuilder(outline);
  const Layout = useIsDesk() ? DeskBuilder : PhoneBuilder;
  return (
    <>
      <Layout builder={builder} />
      <BuilderSheets builder={builder} />
    </>
  );
}
