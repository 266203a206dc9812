import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { Schemas } from '../../api/types';
import { createThemedStyles, shadows, useTheme } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Icon, Text } from '../ui';
import { BookCover } from '../yearbooks/BookCover';
import { PRODUCT_APPEARANCES, type Product } from './products';

interface ProductSampleProps {
  product: Product;
  title: string;
  photo?: Schemas['Media'] | null;
  width: number;
}

const DAYS = Array.from({ length: 28 }, (_day, index) => index);
const BIRTHDAYS = [4, 16, 26];

function SamplePicture({ product, photo, width }: ProductSampleProps): ReactNode {
  return (
    <View style={useStyles().picture}>
      {photo ? (
        <MediaImage media={photo} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={PRODUCT_APPEARANCES[product].icon} size={width / 4} color="primary" />
      )}
    </View>
  );
}

function CardSample(props: ProductSampleProps): ReactNode {
  const { title, width } = props;
  const styles = useStyles();
  return (
    <View aria-hidden style={{ width }}>
      <View style={styles.envelope} />
      <View style={[styles.sheet, styles.card]}>
        <SamplePicture {...props} />
        <Text
          variant="handwriting"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={{ fontSize: width / 5, lineHeight: width / 4.6 }}
        >
          {title}
        </Text>
      </View>
    </View>
  );
}

function CalendarSample(props: ProductSampleProps): ReactNode {
  const { width } = props;
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[useStyles().sheet, { width }]}>
      <SamplePicture {...props} />
      <Svg width="100%" height={width * 0.58} viewBox="0 0 84 56">
        <Rect x={3} width={34} height={5} rx={2.5} fill={colors.text} />
        {DAYS.map((day) => (
          <Circle
            key={day}
            cx={6 + (day % 7) * 12}
            cy={15 + Math.floor(day / 7) * 11.5}
            r={BIRTHDAYS.includes(day) ? 4.5 : 2}
            fill={BIRTHDAYS.includes(day) ? colors.celebration : colors.connector}
          />
        ))}
      </Svg>
    </View>
  );
}

/** A decorative thumbnail of the printed `product`. */
export function ProductSample(props: ProductSampleProps): ReactNode {
  const { product, title, photo, width } = props;
  if (product === 'card') return <CardSample {...props} />;
  if (product === 'calendar') return <CalendarSample {...props} />;
  return (
    <BookCover
      title={title}
      photo={photo}
      icon={PRODUCT_APPEARANCES[product].icon}
      width={width}
      isPortrait={product === 'bioBook'}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: { gap: 6, padding: 6, borderRadius: 3, backgroundColor: colors.surface, boxShadow: shadows.raised },
  card: { transform: [{ rotate: '-4deg' }] },
  envelope: {
    position: 'absolute',
    inset: 0,
    borderRadius: 4,
    backgroundColor: colors.celebration,
    transform: [{ translateX: 12 }, { rotate: '8deg' }],
  },
  picture: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryTint },
}));
