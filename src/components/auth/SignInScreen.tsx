import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeContext, themes, Wordmark } from '@/components/ui';
import { palettes, spacing } from '@/lib/theme';

import { CodeStep } from './CodeStep';
import { DesertLandscape } from './DesertLandscape';
import { EmailStep } from './EmailStep';

/** The screen is dark in both colour schemes, to continue its illustration. */
export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  /** The keyboard shrinks the scroll view and an error lengthens it. The form is at its end. */
  function showForm() {
    scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ThemeContext value={themes.dark}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView
          ref={scrollView}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onLayout={showForm}
          onContentSizeChange={showForm}
        >
          <View
            style={[styles.illustration, { paddingTop: insets.top + spacing.xxxl + spacing.sm }]}
          >
            <DesertLandscape />
            <View style={styles.column}>
              <Wordmark />
            </View>
          </View>
          <View style={[styles.column, styles.form, { paddingBottom: insets.bottom + spacing.xl }]}>
            {isCodeSent ? (
              <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
            ) : (
              <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  content: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 310, overflow: 'hidden' },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: spacing.xl },
  form: { gap: spacing.md },
});
