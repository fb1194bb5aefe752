import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { closeLead } from '@/features/shell/lead-route';
import { LeadDetail } from './lead-detail';

export function LeadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LeadDetail key={id} leadId={id} onClose={closeLead} />;
}
