import type { ReactElement, ReactNode } from 'react';
import { ArabicText, Column } from '../../../libs/components';
import {
  getAyahReference,
  getUthmaniFile,
  hasBasmalaHeading,
} from '../../../libs/core/quran';
import { useContent } from '../../hooks';
import { SurahTitle } from './SurahTitle';

/** The basmala is the first ayah of the mushaf. A space holds its line while that file loads. */
function Basmala(): ReactElement {
  return (
    <ArabicText font="quran" color="mushafText" isCentered>
      {useContent(getUthmaniFile(1)).data?.get(0) ?? '\u00a0'}
    </ArabicText>
  );
}

/** The title and basmala that precede `ayahIndex` if it opens a surah. */
export function SurahOpening({
  ayahIndex,
  width,
}: {
  ayahIndex: number;
  width: number;
}): ReactNode {
  const { surah, ayah } = getAyahReference(ayahIndex);
  if (ayah !== 1) return null;
  return (
    <Column gap="none">
      <SurahTitle surah={surah} width={width} height={width / 6} />
      {hasBasmalaHeading(surah) && <Basmala />}
    </Column>
  );
}
