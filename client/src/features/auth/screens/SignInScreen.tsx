import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../../components/art/Logo';
import { SignInArt } from '../../../components/art/SignInArt';
import { IconText } from '../../../components/IconText';
import { LightStatusBar } from '../../../components/layout/LightStatusBar';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/Text';
import { useSessionStore } from '../../../session/sessionStore';
import { PhoneForm } from '../components/PhoneForm';

const MIN_ART_HEIGHT = 560;

function SignInHero(): ReactNode {
  const { top: paddingTop } = useSafeAreaInsets();
  return (
    <View className="grow overflow-hidden" style={{ paddingTop }}>
      {/* On a short screen the form covers the road, and the name stays on the dark sky. */}
      <View className="absolute inset-0" style={{ minHeight: MIN_ART_HEIGHT + paddingTop }}>
        <SignInArt />
      </View>
      <View className="items-center px-4 pb-12 pt-10">
        <Logo size={64} />
        <Text variant="display" color="white" allowFontScaling={false} className="mt-3">
          Ghatline
        </Text>
        <Text color="white" allowFontScaling={false} className="mt-1 text-center">
          Every bend, together.
        </Text>
      </View>
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  // In a browser, `pendingPath` starts with the app's base path.
  const hasInvitation = useSessionStore((state) => state.pendingPath?.includes('/invite/'));

  // Keeps the form in view when the keyboard or a message leaves no room for the picture.
  function scrollToForm(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen header={null} body="fixed">
      <LightStatusBar />
      <ScrollView
        ref={scrollViewRef}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        bounces={false}
        onLayout={scrollToForm}
        onContentSizeChange={scrollToForm}
      >
        <SignInHero />
        <View className="-mt-6 gap-4 rounded-t-3xl bg-background px-4 pb-4 pt-6">
          <View className="gap-1">
            <Text role="heading" variant="heading">
              {hasInvitation ? 'Sign in to open your invitation' : 'Sign in'}
            </Text>
            <Text variant="small" color="muted">
              Enter your mobile number to get a code.
            </Text>
          </View>
          <PhoneForm />
          <View className="items-center">
            <IconText icon={Lock} variant="caption">
              Your location is shared only when you allow it.
            </IconText>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
