import type { ReactElement } from 'react';
import { ArabicText, Column, Text } from '../../../libs/components';
import { truncateAyah } from '../../../libs/core/mushaf';
import { formatAyahMarker, getAyahReference } from '../../../libs/core/quran';
import { ProseText } from './ProseText';
import type { PageTexts } from './useAyahTexts';

interface AyahTextProps {
  ayahIndex: number;
  texts: PageTexts;
}

function formatMarkedAyah({ ayahIndex, texts }: AyahTextProps): string {
  return `${texts.uthmani.get(ayahIndex)}\u00a0${formatAyahMarker(getAyahReference(ayahIndex).ayah)}`;
}

/** An ayah as reflowing text with its marker, above its translation. */
export function AyahText(props: AyahTextProps): ReactElement {
  const translation = props.texts.translations?.get(props.ayahIndex);
  return (
    <Column gap="small">
      <ArabicText font="quran" color="mushafText" testID="ayah-text">
        {formatMarkedAyah(props)}
      </ArabicText>
      {translation !== undefined && (
        <ProseText testID="ayah-translation">{translation}</ProseText>
      )}
    </Column>
  );
}

/** The first words of an ayah and of its translation. */
export function AyahExcerpt(props: AyahTextProps): ReactElement {
  const translation = props.texts.translations?.get(props.ayahIndex);
  return (
    <Column gap="tiny">
      <ArabicText font="quran" size="small">
        {truncateAyah(formatMarkedAyah(props))}
      </ArabicText>
      {translation !== undefined && (
        <Text variant="secondary" numberOfLines={2}>
          {translation}
        </Text>
      )}
    </Column>
  );
}
