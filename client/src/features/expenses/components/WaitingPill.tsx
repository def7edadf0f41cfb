import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';

export function WaitingPill(): ReactNode {
  return (
    <View className="mt-1 flex-row">
      <Pill label="Waiting to sync" tone="amber" icon={CloudUpload} />
    </View>
  );
}
