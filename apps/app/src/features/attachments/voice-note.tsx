import { useLingui } from '@lingui/react/macro';
import { useAudioPlayer, useAudioPlayerStatus, type AudioSource } from 'expo-audio';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatClock } from '@/i18n';
import { grow, IconButton, ProgressBar, Row, Text } from '@/ui';

/** It is fetched on the first Play, not when the chat opens. */
export function VoiceNote({
  source,
  duration,
}: {
  source: AudioSource;
  duration?: number;
}): ReactNode {
  const { t } = useLingui();
  const player = useAudioPlayer();
  const status = useAudioPlayerStatus(player);
  const [hasStarted, setStarted] = useState(false);
  // A browser's recording does not say how long it is.
  const length = duration ?? (Number.isFinite(status.duration) ? status.duration * 1000 : 0);
  const played = status.currentTime * 1000;

  async function play() {
    if (!hasStarted) player.replace(source);
    else if (status.didJustFinish) await player.seekTo(0);
    setStarted(true);
    player.play();
  }

  return (
    <Row style={{ width: 220 }}>
      {status.playing ? (
        <IconButton icon={Pause} label={t`Pause`} onPress={() => player.pause()} />
      ) : (
        <IconButton icon={Play} label={t`Play voice note`} onPress={play} />
      )}
      <View style={grow}>
        <ProgressBar label={t`Played`} progress={length > 0 ? Math.min(1, played / length) : 0} />
      </View>
      <Text variant="caption" color="muted" tabular>
        {formatClock(status.playing ? played : length)}
      </Text>
    </Row>
  );
}
