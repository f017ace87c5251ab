import type { ReactElement, ReactNode } from 'react';
import { ArabicText, Column } from '../../../libs/components';
import {
  getAyahReference,
  getPageOfAyah,
  hasBasmalaHeading,
} from '../../../libs/core/quran';
import { getMushafPageFile } from '../../../libs/core/quran/mushafPage';
import { useContent } from '../../hooks';
import { SurahTitle } from './SurahTitle';

/** A space holds the line while the page's file loads. */
function Basmala({ page }: { page: number }): ReactElement {
  const lines = useContent(getMushafPageFile(page)).data;
  return (
    <ArabicText font="quran" color="mushafText" isCentered>
      {lines?.find(line => line.kind === 'basmala')?.text ?? '\u00a0'}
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
      {hasBasmalaHeading(surah) && <Basmala page={getPageOfAyah(ayahIndex)} />}
    </Column>
  );
}
