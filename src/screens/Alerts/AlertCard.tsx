import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  IconBox,
  Row,
  Switch,
  Text,
  Touchable,
  type IconName,
} from '../../../libs/components';
import type { AlertId } from '../../../libs/core/alerts';
import { SPACING, useContentSize } from '../../../libs/styles';
import { ModeControl } from './ModeControl';

const TITLE_LINE_STYLE = { columnGap: SPACING.small };

interface AlertCardProps {
  id: AlertId;
  icon: IconName;
  title: string;
  time?: string;
  hint?: string;
  /** Restates the rows while they are hidden. */
  summary?: string;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
  isInitiallyExpanded?: boolean;
  /** The rows that the header expands. */
  children: ReactNode;
}

/** An alert's switch and mode, with its other settings one tap away. */
export function AlertCard({
  id,
  icon,
  title,
  time,
  hint,
  summary,
  isOn,
  onToggle,
  isInitiallyExpanded = false,
  children,
}: AlertCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded && isOn);
  const { isCompact } = useContentSize();
  const subtitle = hint ?? (isExpanded ? undefined : summary);
  const toggleAlert = (isNowOn: boolean): void => {
    onToggle(isNowOn);
    setIsExpanded(isNowOn);
  };
  return (
    <Card testID={`alert-card-${id}`} style={styles.card}>
      <Row gap="small">
        <Touchable
          testID={`alert-details-${id}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          {!isCompact && <IconBox name={icon} />}
          <Column gap="none" isFlexible>
            <Row gap="none" align="baseline" canWrap style={TITLE_LINE_STYLE}>
              <Text variant="title">{title}</Text>
              {time !== undefined && (
                <Text variant="secondary" isTabular>
                  {time}
                </Text>
              )}
            </Row>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </Column>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="secondaryText"
          />
        </Touchable>
        <Switch label={title} isOn={isOn} onChange={toggleAlert} />
      </Row>
      {(isOn || isExpanded) && (
        <ModeControl
          id={id}
          name={title}
          onSelectAudible={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && <Column gap="none">{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
});
