import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import type { Schemas } from '../../../api/types';
import { usePanZoom } from '../../../hooks/people/usePanZoom';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../../../theme';
import { formatRelation } from '../../../utils/relations';
import { computeTreeLayout, type CardPlacement } from '../../../utils/treeLayout';
import { estimateExtraHeight } from '../../../utils/treeLayout/geometry';
import { addSuggestedRelatives, isSuggestedRelation } from '../../../utils/treeLayout/suggestions';
import { IconButton } from '../../ui';
import { SuggestionCard } from './SuggestionCard';
import { TreeCard } from './TreeCard';
import { CoupleMarker, TreeConnector } from './TreeConnector';
import { UnconnectedPeopleButton } from './UnconnectedPeopleButton';

type Person = Schemas['Person'];

interface TreeChartProps {
  tree: Schemas['Tree'];
  ownPersonId: string;
  /** A new object identity recentres the chart, even if `personId` is unchanged. */
  focus: { personId: string };
  onFocus(personId: string): void;
  onSelect(person: Person): void;
}

const ZOOM_STEP = 1.4;

function DotGrid(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="dots" width={20} height={20} patternUnits="userSpaceOnUse">
            <Circle cx={10} cy={10} r={1.2} fill={colors.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
      </Svg>
    </View>
  );
}

export function TreeChart({ tree, ownPersonId, focus, onFocus, onSelect }: TreeChartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const peopleById = useMemo(() => new Map(tree.people.map((person) => [person.id, person])), [tree]);
  const getPerson = (personId: string): Person => peopleById.get(personId) as Person;
  const focusId = peopleById.has(focus.personId) ? focus.personId : ownPersonId;
  const layout = useMemo(() => {
    const getExtraHeight = (id: string): number =>
      estimateExtraHeight(formatRelation(t, peopleById.get(id)?.relation ?? 'relative'));
    return computeTreeLayout(addSuggestedRelatives(tree, focusId), focusId, { getExtraHeight });
  }, [t, tree, peopleById, focusId]);
  const { gesture, contentStyle, viewport, measureViewport, hasJustDragged, zoomBy, centerOn } = usePanZoom(layout);
  const isCentered = useRef(false);

  const { x = 0, y = 0 } = layout.cards.find((card) => card.personId === focusId)?.center ?? {};
  const centerOnFocus = useEffectEvent(() => {
    if (!viewport) return;
    centerOn({ x, y }, isCentered.current);
    isCentered.current = true;
  });
  useEffect(() => centerOnFocus(), [focus, x, y, viewport?.width]);

  function renderCard(placement: CardPlacement): ReactNode {
    const { personId, center } = placement;
    if (isSuggestedRelation(personId)) {
      const openForm = (): void => navigation.navigate('AddRelative', { personId: focusId, relation: personId });
      return (
        <SuggestionCard
          key={personId}
          relation={personId}
          center={center}
          onPress={() => !hasJustDragged() && openForm()}
        />
      );
    }
    return (
      <TreeCard
        key={personId}
        person={getPerson(personId)}
        placement={placement}
        isFocus={personId === focusId}
        onPress={() => !hasJustDragged() && onSelect(getPerson(personId))}
        onExpand={() => !hasJustDragged() && onFocus(personId)}
      />
    );
  }

  return (
    <View style={styles.viewport} onLayout={measureViewport}>
      <DotGrid />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, { width: layout.width, height: layout.height }, contentStyle]}>
            {layout.connectors.map((connector, index) => (
              <TreeConnector key={index} connector={connector} />
            ))}
            {layout.cards.map(renderCard)}
            {layout.connectors.map((connector, index) => (
              <CoupleMarker key={index} connector={connector} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton icon="plus" label={t('people.tree.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton icon="minus" label={t('people.tree.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="crosshair" label={t('people.tree.centerOnMe')} onPress={() => onFocus(ownPersonId)} />
      </View>
      <UnconnectedPeopleButton people={layout.unconnectedIds.map(getPerson)} onPick={onFocus} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'top left' },
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
