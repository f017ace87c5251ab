import { useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Text } from '../../../libs/components';
import {
  formatAyahReference,
  getAyahReference,
} from '../../../libs/core/quran';
import type { Bookmark } from '../../../libs/redux/quran';
import { createStyles, RADIUS, SPACING } from '../../../libs/styles';
import { AyahText } from '../../components/quran/AyahText';
import { BookmarkNote } from '../../components/quran/BookmarkNote';
import type { PageTexts } from '../../components/quran/useAyahTexts';
import { useFormatter } from '../../hooks';
import type { AyahHandlers } from './pageProps';
import { SlideTabIndexContext } from './Pager';

interface AyahRowProps {
  ayahIndex: number;
  texts: PageTexts;
  bookmark: Bookmark | undefined;
  isHighlighted: boolean;
  handlers: AyahHandlers;
}

export function AyahRow({
  ayahIndex,
  texts,
  bookmark,
  isHighlighted,
  handlers,
}: AyahRowProps): ReactElement {
  const styles = useStyles();
  const tabIndex = useContext(SlideTabIndexContext);
  const reference = formatAyahReference(getAyahReference(ayahIndex));
  const { t } = useFormatter();
  const openAyah = (): void => handlers.onOpenAyah(ayahIndex);
  return (
    <View
      testID={isHighlighted ? 'highlighted-ayah' : undefined}
      style={[styles.row, isHighlighted && styles.highlight]}
    >
      <Row gap="small">
        <Text variant="smallLabel" color="accent">
          {reference}
        </Text>
        {bookmark && <Icon name="bookmark" color="warning" size={18} />}
        <View style={styles.rule} />
        <IconButton
          variant="plain"
          color="secondaryText"
          icon="dots-horizontal"
          tabIndex={tabIndex}
          label={t('reader.ayahOptions', { reference })}
          onPress={openAyah}
        />
      </Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handlers.onClearHighlight}
        onLongPress={openAyah}
        style={styles.texts}
      >
        <AyahText ayahIndex={ayahIndex} texts={texts} />
        <BookmarkNote note={bookmark?.note} />
      </Pressable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    marginHorizontal: -SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingBottom: SPACING.gap,
    borderRadius: RADIUS.chip,
  },
  highlight: { backgroundColor: colors.accentTint },
  rule: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  texts: { gap: SPACING.small },
}));
