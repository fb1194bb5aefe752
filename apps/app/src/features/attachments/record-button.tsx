import { useLingui } from '@lingui/react/macro';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatClock } from '@/i18n';
import { Button, IconButton, toast } from '@/ui';
import type { StagedFiles } from './use-staged-files';

const FORMAT =
  Platform.OS === 'web'
    ? { mime: 'audio/webm', name: 'voice-note.webm' }
    : { mime: 'audio/mp4', name: 'voice-note.m4a' };

type Recorder = ReturnType<typeof useAudioRecorder>;

/** Records a voice note and attaches it, to be sent or removed like any file. */
export function RecordButton({ add }: StagedFiles): ReactNode {
  const { t } = useLingui();
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const [isRecording, setRecording] = useState(false);

  async function start() {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) throw new Error('The microphone was refused');
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    setRecording(true);
  }

  async function stop() {
    const duration = Math.round(recorder.getStatus().durationMillis);
    await recorder.stop();
    setRecording(false);
    // An iPhone plays through its earpiece for as long as recording is allowed.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    if (recorder.uri) await add([{ ...FORMAT, uri: recorder.uri, duration }]);
  }

  if (isRecording) return <StopButton recorder={recorder} onPress={stop} />;
  const explain = () =>
    toast(t`Allow the microphone to record a voice note. A browser also needs HTTPS.`);
  return (
    <IconButton icon={Mic} label={t`Record a voice note`} onPress={() => start().catch(explain)} />
  );
}

function StopButton({ recorder, onPress }: { recorder: Recorder; onPress: () => void }) {
  const { t } = useLingui();
  const { durationMillis } = useAudioRecorderState(recorder);
  return (
    <Button
      icon={Square}
      variant="danger"
      label={formatClock(durationMillis)}
      aria-label={t`Stop recording`}
      onPress={onPress}
    />
  );
}
