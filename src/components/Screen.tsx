import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '../../libs/components';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  SPACING,
  useTheme,
  type ColorName,
} from '../../libs/styles';

/** The padding and maximum width of a screen's content; a list takes it as its container style. */
export const SCREEN_CONTENT_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.screen,
  paddingTop: SPACING.small,
  paddingBottom: SPACING.section,
} as const satisfies ViewStyle;

interface HeaderProps {
  title?: string;
  /** Plain icon buttons at the end of the header. */
  actions?: ReactNode;
}

function Header({ title, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isTabRoot = useNavigationState(state => state.routes[0]?.key === key);
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <Row gap="none" style={styles.header}>
      {!isTabRoot && (
        <Row style={[styles.backSide, { width: actionsWidth }]}>
          <IconButton
            variant="plain"
            icon="chevron-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </Row>
      )}
      <Text
        role="heading"
        variant={isTabRoot ? 'headline' : 'header'}
        direction="auto"
        isCentered={!isTabRoot}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.title, isTabRoot && styles.rootTitle]}
      >
        {title}
      </Text>
      <Row
        gap="none"
        style={styles.actions}
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </Row>
    </Row>
  );
}

interface ScreenProps extends HeaderProps {
  /** False for a screen that brings its own list or pager. */
  isScrollable?: boolean;
  background?: ColorName;
  /** Stays below the header while the content scrolls, such as a search bar. */
  toolbar?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  actions,
  isScrollable = true,
  background = 'background',
  toolbar,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        {title !== undefined && <Header title={title} actions={actions} />}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...SCREEN_CONTENT_STYLE,
    minHeight: 56,
    paddingHorizontal: SPACING.small,
    paddingBottom: 0,
  },
  // As wide as the actions, to centre the title, and the first to give way to a long one.
  backSide: { minWidth: MIN_TOUCH_SIZE, flexShrink: 10_000 },
  title: { flexGrow: 1 },
  rootTitle: { paddingHorizontal: SPACING.gap },
  actions: { minWidth: MIN_TOUCH_SIZE },
  toolbar: {
    ...SCREEN_CONTENT_STYLE,
    gap: SPACING.gap,
    paddingBottom: SPACING.small,
  },
  content: { ...SCREEN_CONTENT_STYLE, gap: SPACING.gap },
});
