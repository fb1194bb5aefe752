import { useLingui } from '@lingui/react/macro';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, Header, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <View role="main" style={{ flex: 1 }}>
      <Screen header={<Header title={t`Page not found`} />}>
        <EmptyState
          icon={Compass}
          title={t`Nothing is at this address`}
          message={t`Check the link, or start again from the pipeline.`}
        >
          <Button label={t`Go to Pipeline`} variant="primary" href="/" />
        </EmptyState>
      </Screen>
    </View>
  );
}
