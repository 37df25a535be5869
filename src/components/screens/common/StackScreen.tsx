import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BackButton } from './BackButton';
import { BottomToast } from './CurrentToast';
import { HeaderBar, HeaderTitle } from '../../ui/HeaderBar';
import { surfaces } from '../../ui/surfaces';

interface StackScreenProps {
  readonly title?: string;
  readonly children: ReactNode;
}

export function StackScreen({ title, children }: StackScreenProps) {
  return (
    <SafeAreaView style={surfaces.screen}>
      <HeaderBar leading={<BackButton />}>
        {title !== undefined && <HeaderTitle title={title} />}
      </HeaderBar>
      <View style={surfaces.screen}>
        {children}
        <BottomToast />
      </View>
    </SafeAreaView>
  );
}
