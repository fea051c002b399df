import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ScrollView, StyleSheet, Text } from 'react-native';

/** Stands in for the app in a build with unusable settings. It addresses whoever made the build. */
export function SettingsNotice({ problems }: { problems: string[] }) {
  return (
    <ScrollView contentContainerStyle={styles.page} onLayout={() => hideSplashScreen()}>
      <Text role="heading" style={styles.title}>
        This build needs its settings
      </Text>
      {problems.map((problem) => (
        <Text key={problem} style={styles.line} selectable>
          {problem}
        </Text>
      ))}
      <Text style={styles.line}>Copy .env.example to .env, fill it in and build again.</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: 14, padding: 24, backgroundColor: 'white' },
  title: { fontSize: 24, fontWeight: 'bold', color: 'black' },
  line: { fontSize: 15, color: 'black' },
});
