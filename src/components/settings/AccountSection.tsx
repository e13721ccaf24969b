import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow, SectionHeader } from '@/components/common';

interface AccountSectionProps {
  hasPassword: boolean;
  onSignOut: () => void;
}

export function AccountSection({ hasPassword, onSignOut }: AccountSectionProps) {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader variant="overline" title="Account" />
      <ListGroup>
        <ListRow
          icon="key-outline"
          title="Passkeys"
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={hasPassword ? 'Change password' : 'Add a password'}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow icon="log-out-outline" title="Sign out" showChevron={false} onPress={onSignOut} />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
