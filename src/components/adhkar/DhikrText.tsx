import type { ReactElement } from 'react';
import { ArabicText, Column, Text } from '../../../libs/components';
import type { DhikrItem } from '../../../libs/core/adhkar';
import { useSettings } from '../../../libs/redux/hooks';
import { createStyles, RADIUS, SPACING } from '../../../libs/styles';
import { useFormatter } from '../../hooks';

/** In UTF-16 code units, marks included: about one line of large Arabic. */
const MAX_SHORT_TEXT_LENGTH = 48;
/** A longer paragraph is easier to read from a fixed edge. */
const MAX_CENTERED_TEXT_LENGTH = 160;

type DhikrTextProps = Omit<DhikrItem, 'title' | 'virtue' | 'source'>;

/** The words to recite, with the transliteration and meaning unless the user has hidden them. */
export function DhikrText({
  instruction,
  arabic,
  userText,
  transliteration,
  meaning,
}: DhikrTextProps): ReactElement {
  const { showsTransliteration, showsMeaning } = useSettings('dhikrDisplay');
  const isShort = arabic.every(
    ({ text }) => text.length <= MAX_SHORT_TEXT_LENGTH,
  );
  const isCentered = [userText, transliteration, meaning].every(
    (text = '') => text.length <= MAX_CENTERED_TEXT_LENGTH,
  );
  return (
    <Column gap="small">
      {instruction !== undefined && (
        <Text variant="secondary" isCentered>
          {instruction}
        </Text>
      )}
      {arabic.map(({ kind, text }, index) => (
        <ArabicText
          key={index}
          font={kind === 'quran' ? 'quran' : 'adhkar'}
          size={isShort ? 'large' : 'medium'}
          isCentered
        >
          {text}
        </ArabicText>
      ))}
      {userText !== undefined && (
        <Text
          variant={isCentered ? 'header' : 'body'}
          direction="auto"
          isCentered={isCentered}
        >
          {userText}
        </Text>
      )}
      {showsTransliteration && transliteration !== undefined && (
        <Text color="accent" isCentered={isCentered}>
          {transliteration}
        </Text>
      )}
      {showsMeaning && meaning !== undefined && (
        <Text isCentered={isCentered}>{meaning}</Text>
      )}
    </Column>
  );
}

export function DhikrNotes({
  virtue,
  source,
}: Pick<DhikrItem, 'virtue' | 'source'>): ReactElement | null {
  const { t } = useFormatter();
  const styles = useStyles();
  if (virtue === undefined && source === undefined) return null;
  return (
    <Column gap="tiny" style={styles.notes}>
      {virtue !== undefined && (
        <>
          <Text variant="smallLabel" color="accent">
            {t('counter.virtue')}
          </Text>
          <Text variant="secondary" color="text">
            {virtue}
          </Text>
        </>
      )}
      {source !== undefined && (
        <Text variant="secondary" direction="auto">
          {source}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notes: {
    padding: SPACING.gap,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.inset,
  },
}));
