import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui';
import twoMinuteTrack from '../../assets/audio/bells-2-minutes.mp3';
import { DevAction, type DevSectionProps } from '../panel/DevAction';
import { buildSampleRecording, seedRecordings } from './sampleRecordings';

/** Streams that the local servers deliver, for trying playback, downloads and failure without a publisher. */
export function MeditationsSection({ services }: DevSectionProps): ReactElement {
  async function writeSampleStreams({ isRemoved }: { isRemoved: boolean }): Promise<string> {
    await seedRecordings(services.adminFirestore, [
      buildSampleRecording({
        id: 'sample-stream',
        audioPath: Asset.fromModule(twoMinuteTrack).uri,
        isRemoved,
      }),
      buildSampleRecording({
        id: 'sample-broken-stream',
        title: 'Sample broken stream',
        audioPath: `${services.backend.functionsUrl}/missing.mp3`,
        isRemoved,
      }),
    ]);
    return 'Reopen Meditations and search for “sample”.';
  }

  return (
    <Card title="Meditations">
      <DevAction
        label="Add sample streams"
        action={() => writeSampleStreams({ isRemoved: false })}
      />
      <DevAction
        label="Remove sample streams"
        action={() => writeSampleStreams({ isRemoved: true })}
      />
    </Card>
  );
}
