import { space } from '@giftshop/contract/tokens/scale';
import { Button, Flex, Form, Input } from 'antd';
import { useState, type ReactNode } from 'react';
import { api } from '../services/api';
import { FormDialog, requiredText } from './FormDialog';

export interface ActionForm {
  label: string;
  danger?: boolean;
  /** What staff read or fill in before they confirm. */
  details: ReactNode;
  /** Turns the form's values into the command's, where they differ. */
  toCommand?(values: Record<string, string | undefined>): object;
}

interface Props<Action extends string> {
  /** Takes `{action, ...details}`. */
  path: string;
  offered: Action[];
  forms: Record<Action, ActionForm>;
}

export const carrierFields = (
  <>
    <Form.Item name="carrier" label="Carrier" rules={requiredText}>
      <Input />
    </Form.Item>
    <Form.Item name="trackingNo" label="Tracking number" rules={requiredText}>
      <Input />
    </Form.Item>
  </>
);

export const messageField = (name: string, hint: string, max: number) => (
  <Form.Item name={name} label="Message to the shopper" extra={hint} rules={[...requiredText, { max }]}>
    <Input.TextArea rows={4} />
  </Form.Item>
);

/** The server says which actions there are. Each is confirmed before it is taken. */
export function Actions<Action extends string>({ path, offered, forms }: Props<Action>) {
  const [action, setAction] = useState<Action>();
  const form: ActionForm | undefined = action && forms[action];
  const main = offered.find((name) => !forms[name].danger);
  return (
    <Flex gap={space.xs} wrap>
      {offered.map((name) => (
        <Button
          key={name}
          type={name === main ? 'primary' : 'default'}
          danger={forms[name].danger}
          onClick={() => setAction(name)}
        >
          {forms[name].label}
        </Button>
      ))}
      {form && (
        <FormDialog<Record<string, string>>
          title={form.label}
          okText="Confirm"
          save={(values) => api.post(path, { ...(form.toCommand?.(values) ?? values), action })}
          onClose={() => setAction(undefined)}
        >
          {form.details}
        </FormDialog>
      )}
    </Flex>
  );
}
