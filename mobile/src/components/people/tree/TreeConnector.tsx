import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radii, useTheme } from '../../../theme';
import type { Connector } from '../../../utils/treeLayout/connectors';
import type { Point } from '../../../utils/treeLayout/geometry';
import { Icon } from '../../ui';

const STROKE_WIDTH = 2;
const CORNER_RADIUS = 8;
const MARKER_SIZE = 20;
const DASH_PATTERNS: Partial<Record<Connector['kind'], string>> = { former: '4 4', pet: '2 5' };

function moveToward(origin: Point, target: Point): string {
  const distance = Math.hypot(target.x - origin.x, target.y - origin.y);
  const fraction = Math.min(0.5, CORNER_RADIUS / distance);
  return `${origin.x + (target.x - origin.x) * fraction} ${origin.y + (target.y - origin.y) * fraction}`;
}

function createRoundedPath(points: Point[]): string {
  const commands = points.map((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!previous || !next) return `${previous ? 'L' : 'M'}${point.x} ${point.y}`;
    return `L${moveToward(point, previous)}Q${point.x} ${point.y} ${moveToward(point, next)}`;
  });
  return commands.join('');
}

/** One SVG per `connector`: Android rasterizes each SVG, and a bitmap of the whole chart would be too large. */
export function TreeConnector({ connector }: { connector: Connector }): ReactNode {
  const { colors } = useTheme();
  const xs = connector.polylines.flat().map((point) => point.x);
  const ys = connector.polylines.flat().map((point) => point.y);
  const [left, top] = [Math.min(...xs) - STROKE_WIDTH, Math.min(...ys) - STROKE_WIDTH];
  const [width, height] = [Math.max(...xs) + STROKE_WIDTH - left, Math.max(...ys) + STROKE_WIDTH - top];
  return (
    <View aria-hidden style={{ position: 'absolute', left, top, pointerEvents: 'none' }}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <Path
          d={connector.polylines.map(createRoundedPath).join('')}
          fill="none"
          stroke={colors.connector}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={DASH_PATTERNS[connector.kind]}
        />
      </Svg>
    </View>
  );
}

/** Renders a filled heart if `kind` is a marriage, and an outlined heart for partners. */
export function CoupleMarker({ connector: { kind, marker } }: { connector: Connector }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!marker || (kind !== 'married' && kind !== 'partnered')) return null;
  const isMarried = kind === 'married';
  return (
    <View
      role="img"
      aria-label={t(`people.coupleStatuses.${kind}`)}
      style={[
        styles.marker,
        isMarried && styles.married,
        { left: marker.x - MARKER_SIZE / 2, top: marker.y - MARKER_SIZE / 2 },
      ]}
    >
      <Icon name={isMarried ? 'heart-filled' : 'heart'} size={11} color={isMarried ? 'onPrimary' : 'accent'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  married: { backgroundColor: colors.accent },
}));
