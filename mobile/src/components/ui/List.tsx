import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, useIsTextLarge, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Divider, Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textMuted" style={useStyles().sectionHeading}>
      {title}
    </Text>
  );
}

/** Renders `children` in a card, separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowContentProps {
  title: string;
  /** Replaces the rendered `title`, which remains the accessibility label. */
  titleContent?: ReactNode;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
}

function RowContent({ title, titleContent, subtitle, icon, tone, leading }: RowContentProps): ReactNode {
  const styles = useStyles();
  // With `isTextLarge`, the decorative tile is omitted to leave its width to the text.
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {leading ? (
        <View style={isTextLarge && styles.topLeading}>{leading}</View>
      ) : (
        icon && !isTextLarge && <IconTile name={icon} tone={tone} />
      )}
      <Stack gap="none" style={isTextLarge ? styles.wrappingText : styles.text}>
        {titleContent ?? (
          <Text variant="rowTitle" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
        )}
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
    </>
  );
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** Rendered inside the row's touch target. Defaults to a chevron; null renders nothing. */
  trailing?: ReactNode;
  /** A control beside the row's touch target, such as a button. */
  action?: ReactNode;
  /** Makes the row a checkbox or a radio button. */
  selection?: {
    role: 'checkbox' | 'radio';
    isSelected: boolean;
    /** If true, a press completes the selection, so an unselected row has a chevron instead of `SelectionMark`. */
    isImmediate?: boolean;
  };
}

export function ListRow({ onPress, trailing, action, selection, ...content }: ListRowProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const rowStyle = [styles.row, isTextLarge && styles.wrappingRow];
  const hasMark = selection && (selection.isSelected || !selection.isImmediate);
  const chevron = onPress && !action ? <Icon name="chevron-right" color="textMuted" /> : null;
  const children = (
    <>
      <RowContent {...content} />
      {trailing === undefined && !hasMark ? chevron : trailing}
      {hasMark && <SelectionMark role={selection.role} isSelected={selection.isSelected} />}
    </>
  );
  return (
    <Row gap="none" wrap={isTextLarge} justify="flex-end">
      {onPress ? (
        <Touchable
          label={getRowLabel(content)}
          role={selection?.role}
          aria-checked={selection?.isSelected}
          onPress={() => onPress()}
          style={rowStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View style={rowStyle}>{children}</View>
      )}
      {action ? <View style={[styles.action, !isTextLarge && styles.inlineAction]}>{action}</View> : null}
    </Row>
  );
}

export function SelectionMark({
  role = 'radio',
  isSelected,
}: {
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, role === 'checkbox' && styles.checkbox, isSelected && styles.selectedMark]}>
      {isSelected && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

/** The whole row has the switch role, which gives a larger touch target than the native `Switch`. */
export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContentProps & { value: boolean; onChange(value: boolean): void }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none">
      <Touchable
        role="switch"
        label={getRowLabel(content)}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <RowContent {...content} />
        <View style={[styles.track, value && styles.enabledTrack]}>
          <View style={[styles.thumb, value && styles.enabledThumb]}>
            {value && <Icon name="check" size={14} color="primary" />}
          </View>
        </View>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sectionHeading: { marginTop: spacing.xs, marginHorizontal: spacing.xs, flexShrink: 0 },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  // With large text, a wide tag or button moves below the text.
  wrappingRow: { flexBasis: '75%', flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: spacing.xs },
  topLeading: { alignSelf: 'flex-start' },
  text: { flex: 1 },
  wrappingText: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  inlineAction: { maxWidth: '45%' },
  action: { marginLeft: -spacing.sm, paddingRight: spacing.md, paddingVertical: spacing.xs },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: 7 },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The track is outlined when off and filled when on, so that the state does not depend on colour alone.
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  enabledTrack: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  enabledThumb: { width: 24, height: 24, backgroundColor: colors.surface },
}));
