import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { NameStep } from '@/components/account/NameStep';
import { FormScroll } from '@/components/FormScroll';
import { MarkLoader } from '@/components/MarkLoader';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';
import { leaveSignIn, useSessionStore } from '@/store/sessionStore';

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const status = useSessionStore((session) => session.status);
  const needsName = useSessionStore((session) => session.needsName);

  useEffect(() => {
    if (status === 'signedIn') navigation.goBack();
  }, [status, navigation]);
  // The waiting action resumes once this screen has gone, so that it can open another.
  useEffect(() => leaveSignIn, []);

  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
      <Screen modal title={screenTitles.SignIn}>
        {status === 'signedOut' ? (
          <FormScroll>{needsName ? <NameStep /> : <AddressSteps />}</FormScroll>
        ) : (
          <MarkLoader />
        )}
      </Screen>
    </SafeAreaView>
  );
}

function AddressSteps(): ReactNode {
  const [{ email, sent }, setAddress] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onChangeEmail={() => setAddress({ email, sent: false })} />
  ) : (
    <EmailStep initialEmail={email} onSent={(to) => setAddress({ email: to, sent: true })} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
