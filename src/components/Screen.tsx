import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { commonStrings } from '@/i18n/en/common';
import { spacing, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Hairline } from './Hairline';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { StatusBarGround } from './StatusBarGround';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  /** A second row of the bar. */
  toolbar?: ReactNode;
  /** A modal screen has Close in place of Back. */
  modal?: boolean;
  children: ReactNode;
}

/** The frame of every screen below a tab's first: a bar with Back, and room above the keyboard. */
export function Screen({
  title,
  subtitle,
  actions,
  toolbar,
  modal,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBarGround />
      <View style={styles.bar}>
        <View style={styles.titleRow}>
          <IconButton
            icon={modal ? 'close' : 'chevron-back'}
            label={modal ? commonStrings.close : commonStrings.back}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.words}>
            <AppText role="heading" variant="headline" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="detail" ink="muted" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        {toolbar}
        <Hairline />
      </View>
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: { backgroundColor: colors.surface },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  words: { flex: 1, paddingHorizontal: spacing.xs },
}));
