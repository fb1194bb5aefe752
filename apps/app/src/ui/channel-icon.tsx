import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

interface Mark {
  name: MessageDescriptor;
  ground: string;
  /** Paths on a 24-unit disc: white outlines, white shapes, and shapes cut out of those. */
  outline?: string;
  solid?: string;
  cut?: string;
}

const marks = {
  whatsapp: {
    name: msg`WhatsApp`,
    ground: '#1DA851',
    outline: 'M5.8 18.2l.9-3.1a6.2 6.2 0 1 1 2.3 2.3z',
    solid:
      'M9.7 8.7c-.6.3-.9 1-.7 1.8.6 2.1 2.4 3.9 4.5 4.5.8.2 1.5-.1 1.8-.7l.1-.6-1.7-.9-.7.8a4.6 4.6 0 0 1-2.6-2.6l.8-.7-.9-1.7z',
  },
  messenger: {
    name: msg`Messenger`,
    ground: '#0866FF',
    solid:
      'M12 5.2c-3.9 0-6.8 2.8-6.8 6.5 0 2 .8 3.7 2.2 4.9v2.3l2.3-1.1c.7.3 1.5.4 2.3.4 3.9 0 6.8-2.8 6.8-6.5S15.9 5.2 12 5.2z',
    cut: 'M7.6 14l3.4-4.2 2.2 1.7 3.2-1.7-3.4 4.2-2.2-1.7z',
  },
  instagram: {
    name: msg`Instagram`,
    ground: '#D62976',
    outline:
      'M9.5 6.3h5a3.2 3.2 0 0 1 3.2 3.2v5a3.2 3.2 0 0 1-3.2 3.2h-5a3.2 3.2 0 0 1-3.2-3.2v-5a3.2 3.2 0 0 1 3.2-3.2zM12 9.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5zM15.3 8.7h.01',
  },
  telegram: {
    name: msg`Telegram`,
    ground: '#1E96D1',
    solid: 'M4.8 11.7l12.7-4.9-2.2 10.6-3.5-2.6-1.9 1.8-.2-2.9 5.4-4.9-6.7 4.1z',
  },
  sms: {
    name: msg`SMS`,
    ground: '#7556D6',
    solid: 'M8 6.8h8a2 2 0 0 1 2 2V14a2 2 0 0 1-2 2H9.3L6 18.3V8.8a2 2 0 0 1 2-2z',
    cut: 'M8.6 9.4h6.8v1.3H8.6zM8.6 12.1h4.4v1.3H8.6z',
  },
  email: {
    name: msg`E-mail`,
    ground: '#C9620A',
    outline:
      'M7 7.8h10a1 1 0 0 1 1 1v6.4a1 1 0 0 1-1 1H7a1 1 0 0 1-1-1V8.8a1 1 0 0 1 1-1zM6.3 8.7L12 12.7l5.7-4',
  },
  webchat: {
    name: msg`Website chat`,
    ground: '#5B7079',
    outline:
      'M12 6a6 6 0 1 0 0 12 6 6 0 0 0 0-12zM6 12h12M12 6c-3.2 3.4-3.2 8.6 0 12 3.2-3.4 3.2-8.6 0-12z',
  },
} satisfies Record<string, Mark>;

type ChannelKind = keyof typeof marks;

// A newer server may know a channel that this version of the app does not.
const unknownChannel: Mark = { ...marks.sms, name: msg`Other channel`, ground: '#5B7079' };
const markOf = (channel: ChannelKind): Mark => (channel in marks ? marks[channel] : unknownChannel);

/** Returns a function that names a channel in the user's language. */
export function useChannelName(): (channel: ChannelKind) => string {
  const { t } = useLingui();
  return (channel) => t(markOf(channel).name);
}

interface ChannelIconProps {
  channel: ChannelKind;
  size?: number;
  /** Greys out a channel that the account has not connected. */
  disabled?: boolean;
  /** Set when the channel's name is written beside the icon. */
  decorative?: boolean;
}

export function ChannelIcon({
  channel,
  size = 18,
  disabled,
  decorative,
}: ChannelIconProps): ReactNode {
  const nameOf = useChannelName();
  const { outline, solid, cut, ...mark } = markOf(channel);
  const ground = disabled ? '#82939A' : mark.ground;
  return (
    <View
      {...(decorative
        ? { 'aria-hidden': true }
        : { accessible: true, role: 'img', 'aria-label': nameOf(channel) })}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={ground} />
        {outline && (
          <Path
            d={outline}
            fill="none"
            stroke="white"
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {solid && <Path d={solid} fill="white" />}
        {cut && <Path d={cut} fill={ground} />}
      </Svg>
    </View>
  );
}
