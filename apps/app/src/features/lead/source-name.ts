import type { Lead } from '@crm/core/leads';
import { useLingui } from '@lingui/react/macro';
import { useChannelName } from '@/ui';

export function useSourceName(): (source: Lead['source']) => string {
  const { t } = useLingui();
  const channelName = useChannelName();
  return (source) => {
    switch (source) {
      case 'manual':
        return t`Added by hand`;
      case 'card':
        return t`Business card`;
      case 'addressBook':
        return t`Address book`;
      case 'import':
        return t`File import`;
      case 'ad':
        return t`Ad`;
      default:
        return channelName(source);
    }
  };
}
