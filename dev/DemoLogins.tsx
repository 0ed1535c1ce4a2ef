import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '@/components/app/runtimeContext';

import demoAccounts from './demo-accounts.json';

export function DemoLogins() {
  const { session, http } = useRuntime();
  const { top } = useSafeAreaInsets();

  async function signIn(email: string): Promise<void> {
    await session.sendCode(email);
    const response = await http.get<{ code: string }>('/dev/sign-in-code', { params: { email } });
    await session.verifyCode(email, response.data.code);
  }

  return (
    <View style={[styles.bar, { top: top + 4 }]}>
      <Text style={styles.label}>Demo</Text>
      {Object.entries(demoAccounts).map(([kind, { email }]) => (
        <Pressable
          key={kind}
          role="button"
          aria-label={`Sign in as the ${kind} demo account`}
          onPress={() => signIn(email)}
          style={styles.button}
        >
          <Text style={styles.buttonText}>{kind}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 6,
    borderRadius: 22,
    backgroundColor: '#111412E6',
  },
  label: { color: '#E4A17F', fontSize: 12, marginRight: 4 },
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 10 },
  buttonText: { color: '#FFFFFF', fontSize: 13, fontWeight: '700', textTransform: 'capitalize' },
});
