import { Form, Modal } from 'antd';
import type { ReactNode } from 'react';
import { useChange } from '../services/hooks';

export const requiredText = [{ required: true, whitespace: true }];

interface Props<Values> {
  title: string;
  okText?: string;
  initialValues?: Partial<Values>;
  save(values: Values): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** It closes once the change is saved. A refusal leaves it open, with what was typed. */
export function FormDialog<Values>({
  title,
  okText = 'Save',
  initialValues,
  save,
  onClose,
  children,
}: Props<Values>) {
  const [form] = Form.useForm<Values>();
  const change = useChange((values: Values) => save(values).then(onClose), 'Saved');
  return (
    <Modal
      open
      title={title}
      okText={okText}
      mask={{ closable: false }}
      confirmLoading={change.isPending}
      onOk={form.submit}
      onCancel={onClose}
    >
      <Form
        form={form}
        name="dialog"
        layout="vertical"
        initialValues={initialValues}
        onFinish={change.mutate}
      >
        {children}
      </Form>
    </Modal>
  );
}
