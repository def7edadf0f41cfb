import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../../components/art/Logo';
import { SignInArt } from '../../../components/art/SignInArt';
import { IconText } from '../../../components/IconText';
import { LightStatusBar } from '../../../components/layout/LightStatusBar';
import { Screen } from '../../../components/layout/Screen';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Text } from '../../../components/Text';
import { useSessionStore } from '../../../session/sessionStore';
import { PhoneForm } from '../components/PhoneForm';

/** A window with a lower ratio of height to width has room for the riders only under a one-row brand. */
const MIN_TALL_ASPECT_RATIO = 2.05;
/** The largest scale at which all ten digits fit the field on a narrow phone. */
const MAX_FORM_FONT_SCALE = 1.5;

function SignInHero(): ReactNode {
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isTall = height / width >= MIN_TALL_ASPECT_RATIO;
  const skyHeight = top + (isTall ? 188 : 76);
  return (
    <View className="grow overflow-hidden pb-10">
      {/* When the form needs more room it covers the road, and the name stays on the dark sky. */}
      <View className="absolute left-0 right-0 top-0 min-h-full" style={{ paddingTop: skyHeight }}>
        <View className="aspect-[6/5] w-full" />
        <SignInArt />
      </View>
      <View className="items-center justify-end" style={{ height: skyHeight }}>
        <View className={isTall ? 'items-center gap-3' : 'flex-row items-center gap-3'}>
          <Logo size={isTall ? 64 : 56} />
          <View className={isTall ? 'items-center gap-1' : undefined}>
            <Text variant="display" color="white" allowFontScaling={false}>
              Ghatline
            </Text>
            <Text color="white" allowFontScaling={false}>
              Every bend, together.
            </Text>
          </View>
        </View>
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
        <MaxFontScaleContext value={MAX_FORM_FONT_SCALE}>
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
        </MaxFontScaleContext>
      </ScrollView>
    </Screen>
  );
}
