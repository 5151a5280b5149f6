import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { suspensionEnd, type User } from '@domain/accounts/user';
import { accountStrings, signInStrings } from '@/i18n/en/accounts';
import { libraryStrings } from '@/i18n/en/library';
import { requireSignIn, useSessionStore } from '@/store/sessionStore';
import { radius, spacing, themedStyles } from '@/theme';
import { useNow } from '@/utils/useNow';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InitialsDisc } from '../InitialsDisc';
import { Notice } from '../Notice';
import { Surface } from '../Surface';
import { RenameForm } from './RenameForm';

const DISC_SIZE = 52;

export function AccountCard(): ReactNode {
  const styles = useStyles();
  const user = useSessionStore((session) => session.user);
  return (
    <Surface style={styles.card}>
      {user ? <Profile key={user.id} user={user} /> : <Invitation />}
    </Surface>
  );
}

function Invitation(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.disc}>
          <Icon name="person" size={24} ink="brand" />
        </View>
        <View style={styles.words}>
          <AppText variant="headline">{signInStrings.emailTitle}</AppText>
          <AppText variant="detail" ink="muted">
            {accountStrings.invitation}
          </AppText>
        </View>
      </View>
      <Button
        label={accountStrings.signIn}
        onPress={() => requireSignIn(signInStrings.defaultReason)}
      />
    </>
  );
}

interface ProfileProps {
  user: User;
}

function Profile({ user }: ProfileProps): ReactNode {
  const styles = useStyles();
  const [renaming, setRenaming] = useState(false);
  const pausedUntil = suspensionEnd(user, new Date(useNow()));

  if (renaming && !pausedUntil)
    return <RenameForm user={user} onClose={() => setRenaming(false)} />;
  return (
    <>
      <View style={styles.row}>
        <InitialsDisc name={user.displayName} size={DISC_SIZE} />
        <View style={styles.words}>
          <AppText variant="headline">{user.displayName}</AppText>
          <AppText variant="detail" ink="muted">
            {accountStrings.roles[user.role]}
          </AppText>
        </View>
        {!pausedUntil && (
          <IconButton
            icon="create-outline"
            ink="brand"
            label={accountStrings.rename}
            onPress={() => setRenaming(true)}
          />
        )}
      </View>
      {pausedUntil ? (
        <Notice tone="warning" icon="pause-circle" message={libraryStrings.paused(pausedUntil)} />
      ) : null}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, boxShadow: colors.raisedEdge },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xxs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
}));
