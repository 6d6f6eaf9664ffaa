import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { NAME_RULES, requireText } from '@/components/planner/form-rules';
import { FormSheet } from '@/components/planner/FormSheet';
import { FormTextField } from '@/components/ui';
import type { WbsNode } from '@/domain/records';
import { useSaveWbsNode } from '@/hooks/use-wbs';
import { text } from '@/locales';
import type { WbsNodeInput } from '@/store/mutations/wbs';
import { suggestWbsCode } from '@/utils/suggest-code';
import { listChildNodes } from '@/utils/wbs-tree';

const wbsText = text.planner.wbs;

interface WbsNodeSheetProps {
  target: WbsNodeInput['target'];
  nodes: WbsNode[];
  onSaved: () => void;
  onClose: () => void;
}

function getDefaultValues({ target, nodes }: WbsNodeSheetProps): Pick<WbsNode, 'code' | 'name'> {
  if ('original' in target) {
    return { name: target.original.name, code: target.original.code };
  }
  const siblingCodes = listChildNodes(nodes, target.parent.id).map((node) => node.code);
  return { name: '', code: suggestWbsCode(siblingCodes) };
}

export function WbsNodeSheet(props: WbsNodeSheetProps): ReactElement {
  const { target, onSaved, onClose } = props;
  const { save, ...saveState } = useSaveWbsNode();
  const { control, formState, handleSubmit } = useForm({ defaultValues: getDefaultValues(props) });
  return (
    <FormSheet
      {...saveState}
      title={'original' in target ? wbsText.renameTitle : wbsText.newTitle}
      subtitle={'parent' in target ? wbsText.inside(target.parent.name) : undefined}
      isDirty={formState.isDirty}
      onSave={handleSubmit((fields) => save({ target, ...fields }, onSaved))}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        rules={NAME_RULES}
        label={text.planner.name}
      />
      <FormTextField
        control={control}
        name="code"
        rules={requireText(wbsText.codeRequired)}
        label={wbsText.code}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
