import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { Invitation } from '@/api/planner';
import { NAME_RULES } from '@/components/planner/form-rules';
import { FormSheet } from '@/components/planner/FormSheet';
import { Button, FormTextField, Sheet, Text } from '@/components/ui';
import { isEmailAddress, normalizeEmailAddress } from '@/domain/email-address';
import { useInviteUser } from '@/hooks/use-people';
import { useSession } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { text } from '@/locales';

import { LinkedResourceField } from './LinkedResourceField';
import { RoleField } from './RoleField';

const MAX_NAME_LENGTH = 200;
const peopleText = text.planner.people;

function MailFailureSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { server } = useSession();
  return (
    <Sheet
      isVisible
      title={peopleText.mailFailedTitle}
      onClose={onClose}
      footer={<Button label={text.common.done} onPress={onClose} />}
    >
      <Text color="onSurfaceVariant">{peopleText.mailFailedMessage(name)}</Text>
      <Text selectable variant="cardTitle">
        {server?.api.serverAddress}
      </Text>
    </Sheet>
  );
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const showToast = useToast();
  const { save, ...saveState } = useInviteUser();
  const [unmailedName, setUnmailedName] = useState<string | null>(null);
  const { control, formState, handleSubmit } = useForm<Invitation>({
    defaultValues: { name: '', email: '', role: 'member', resourceId: null },
  });
  const { field: role } = useController({ control, name: 'role' });
  const { field: resource } = useController({ control, name: 'resourceId' });

  const sendInvitation = handleSubmit((invitation) =>
    save(
      { ...invitation, email: normalizeEmailAddress(invitation.email) },
      ({ user, isInvitationSent }) => {
        if (isInvitationSent) {
          showToast({ message: peopleText.invited(user.email), icon: 'mail-outline' });
          onClose();
        } else {
          setUnmailedName(user.name);
        }
      },
    ),
  );

  return (
    <FormSheet
      {...saveState}
      title={peopleText.invite}
      saveLabel={peopleText.sendInvitation}
      isDirty={formState.isDirty}
      onSave={sendInvitation}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        rules={NAME_RULES}
        label={text.planner.name}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="email"
        rules={{ validate: (email) => isEmailAddress(email) || peopleText.emailInvalid }}
        label={peopleText.email}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleField value={role.value} onChange={role.onChange} />
      <LinkedResourceField
        value={resource.value}
        onChange={resource.onChange}
        onClear={() => resource.onChange(null)}
      />
      {unmailedName !== null && <MailFailureSheet name={unmailedName} onClose={onClose} />}
    </FormSheet>
  );
}
