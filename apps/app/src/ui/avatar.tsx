import type { ReactNode } from 'react';
import { View } from 'react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { Icon } from './icon';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { avatarGrounds, speechCorners } from './tokens';

interface AvatarProps {
  /** A name without letters, such as a phone number, or none at all shows a silhouette. */
  name?: string;
  size?: number;
  /** Only when the name is not written beside it: "Owner: Ana Ruiz". */
  label?: string;
  /** Pinned to the corner, usually a `ChannelIcon`. */
  badge?: ReactNode;
}

export function Avatar({ name = '', size = 36, label, badge }: AvatarProps): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  const grounds = avatarGrounds[scheme];
  const seed = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const initials = initialsOf(name);
  return (
    <View style={{ width: size, height: size }}>
      <View
        {...(label
          ? { accessible: true, role: 'img', 'aria-label': label }
          : { 'aria-hidden': true })}
        style={[
          styles.face,
          speechCorners(size / 2),
          { backgroundColor: grounds[seed % grounds.length] },
        ]}
      >
        {initials ? (
          <Text
            variant="strong"
            allowFontScaling={false}
            style={{ fontSize: Math.max(10, size * 0.36), lineHeight: size }}
          >
            {initials}
          </Text>
        ) : (
          <Icon icon={UserRound} size={size * 0.55} />
        )}
      </View>
      {badge && <View style={styles.badge}>{badge}</View>}
    </View>
  );
}

function initialsOf(name: string) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}

const useStyles = makeStyles(({ colors, radius }) => ({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
