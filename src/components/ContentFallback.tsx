import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton, StateCard } from '../../libs/components';

interface ContentFallbackProps extends ComponentProps<typeof Skeleton> {
  query: { isError: boolean; refetch: () => unknown };
}

/** Stands in for content that has no data yet: a skeleton, or an error with a retry. */
export function ContentFallback({
  query,
  ...skeletonProps
}: ContentFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!query.isError) return <Skeleton {...skeletonProps} />;
  return (
    <StateCard
      testID="content-error"
      icon="file-alert-outline"
      title={t('common.contentErrorTitle')}
      message={t('common.contentErrorMessage')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
