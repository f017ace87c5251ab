import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../libs/components';
import { Screen } from '../../components';
import {
  HELP_TOPICS,
  HelpTopics,
  type HelpGroup,
} from '../../components/help/HelpTopics';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.title')}>
      {(Object.keys(HELP_TOPICS) as HelpGroup[]).map(group => (
        <Section key={group} title={t(`help.groups.${group}`)}>
          <HelpTopics group={group} />
        </Section>
      ))}
    </Screen>
  );
}
