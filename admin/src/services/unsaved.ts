import { App } from 'antd';
import { useEffect, useId } from 'react';

/** The forms on the screen that hold changes which are not saved. */
const edited = new Set<string>();

export const hasUnsavedChanges = () => edited.size > 0;

/** A form says through this whether leaving it would lose anything. It takes effect at once, so a save may then leave. */
export function useUnsavedChanges(): (unsaved: boolean) => void {
  const id = useId();
  useEffect(() => () => void edited.delete(id), [id]);
  return (unsaved) => void (unsaved ? edited.add(id) : edited.delete(id));
}

/** Leaves at once if nothing would be lost, and otherwise asks first. */
export function useLeave(): (leave: () => void, stay?: () => void) => void {
  const { modal } = App.useApp();
  return (leave, stay) => {
    if (!hasUnsavedChanges()) return leave();
    modal.confirm({
      title: 'Discard your changes?',
      okText: 'Discard',
      cancelText: 'Keep editing',
      onOk: () => leave(),
      onCancel: () => stay?.(),
    });
  };
}
