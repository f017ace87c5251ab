import type { ReactElement } from 'react';
import { ArabicText, Column, Text } from '../../../libs/components';
import {
  formatAyahMarker,
  getAyahReference,
  getPageOfAyah,
} from '../../../libs/core/quran';
import { ContentFallback } from '../ContentFallback';
import { useAyahTexts, type PageTexts } from './useAyahTexts';

const EXCERPT_LINE_COUNTS = { arabic: 1, translation: 2 };

interface AyahTextProps {
  ayahIndex: number;
  /** Shows only the first lines. */
  isExcerpt?: boolean;
}

/** An ayah as reflowing text with its marker, above its translation. */
export function AyahText({
  ayahIndex,
  isExcerpt,
  texts,
}: AyahTextProps & { texts: PageTexts }): ReactElement {
  const marker = formatAyahMarker(getAyahReference(ayahIndex).ayah);
  const lineCounts = isExcerpt ? EXCERPT_LINE_COUNTS : undefined;
  return (
    <Column gap="tiny">
      <ArabicText
        font="quran"
        color="mushafText"
        testID="ayah-text"
        size={isExcerpt ? 'small' : 'medium'}
        numberOfLines={lineCounts?.arabic}
      >
        {`${texts.uthmani.get(ayahIndex)}\u00a0${marker}`}
      </ArabicText>
      {texts.translations && (
        <Text
          testID="ayah-translation"
          variant={isExcerpt ? 'secondary' : 'body'}
          numberOfLines={lineCounts?.translation}
        >
          {texts.translations.get(ayahIndex)}
        </Text>
      )}
    </Column>
  );
}

/** An `AyahText` that reads its own files. */
export function LazyAyahText(props: AyahTextProps): ReactElement {
  const query = useAyahTexts(getPageOfAyah(props.ayahIndex));
  return query.data ? (
    <AyahText {...props} texts={query.data} />
  ) : (
    <ContentFallback query={query} rowCount={1} rowHeight={80} />
  );
}
