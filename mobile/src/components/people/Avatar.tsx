import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MediaItem } from '../../api/upload';
import { getCalledName } from '../../shared/names.generated';
import { useTheme, type ColorName } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Icon, Row, Text } from '../ui';

export interface AvatarSubject {
  name: string;
  photo?: MediaItem | null;
  isDeceased?: boolean;
}

const INITIAL_COLORS: ColorName[] = ['primary', 'accent', 'success', 'primaryDark'];

function pickColor({ name, isDeceased }: AvatarSubject): ColorName {
  if (isDeceased) return 'memorial';
  const sum = [...name].reduce((total, character) => total + (character.codePointAt(0) ?? 0), 0);
  return INITIAL_COLORS[sum % INITIAL_COLORS.length] ?? 'primary';
}

/** Renders the photo of `person`, or their initial. It has no accessibility label. */
export function Avatar({
  person,
  size = 44,
  ring,
}: {
  person: AvatarSubject | null | undefined;
  size?: number;
  ring?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  const initial = [...getCalledName({ name: person?.name ?? '' })][0]?.toUpperCase();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: ring ? Math.max(2, size / 28) : 0,
    borderColor: ring && colors[ring],
  };
  const backgroundColor = colors[person && !person.photo ? pickColor(person) : 'border'];
  return (
    <View
      aria-hidden
      style={[circle, { backgroundColor, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' }]}
    >
      {person?.photo && <MediaImage media={person.photo} style={{ width: size, height: size }} />}
      {!person?.photo && initial && (
        <Text
          variant="title"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      )}
      {!person && <Icon name="user" size={size / 2} color="textMuted" />}
    </View>
  );
}

export function AvatarStack({
  people,
  size = 28,
  limit = 5,
}: {
  people: (AvatarSubject | undefined)[];
  size?: number;
  limit?: number;
}): ReactNode {
  return (
    <Row gap="none">
      {people.slice(0, limit).map((person, index) => (
        <View key={index} style={{ marginLeft: index === 0 ? 0 : -size * 0.3 }}>
          <Avatar person={person} size={size} ring="surface" />
        </View>
      ))}
    </Row>
  );
}
