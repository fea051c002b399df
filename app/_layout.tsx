import { PlainStack } from '@/components/shell/PlainStack';
import { RootFrame } from '@/components/shell/RootFrame';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  return (
    <RootFrame>
      <PlainStack />
    </RootFrame>
  );
}
