import { useState, type ReactElement } from 'react';
import { Button, Card } from '../../../libs/components';
import { getPageOfAyah } from '../../../libs/core/quran';
import { SPACING } from '../../../libs/styles';
import { ContentFallback } from '../../components';
import { AyahExcerpt, AyahText } from '../../components/quran/AyahText';
import { useAyahTexts } from '../../components/quran/useAyahTexts';
import { useFormatter } from '../../hooks';

/** About three lines on a phone. A longer ayah would push its tafsir off the screen. */
const MAX_UNCOLLAPSED_LENGTH = 200;

export function AyahCard({ ayahIndex }: { ayahIndex: number }): ReactElement {
  const { t } = useFormatter();
  const query = useAyahTexts(getPageOfAyah(ayahIndex));
  const [isExpanded, setIsExpanded] = useState(false);
  if (!query.data)
    return <ContentFallback query={query} rowCount={1} rowHeight={160} />;

  const isCollapsible =
    (query.data.uthmani.get(ayahIndex)?.length ?? 0) > MAX_UNCOLLAPSED_LENGTH;
  const Ayah = isCollapsible && !isExpanded ? AyahExcerpt : AyahText;
  return (
    <Card style={isCollapsible && { gap: 0, paddingBottom: SPACING.tiny }}>
      <Ayah ayahIndex={ayahIndex} texts={query.data} />
      {isCollapsible && (
        <Button
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'tafsir.collapseAyah' : 'tafsir.expandAyah')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
