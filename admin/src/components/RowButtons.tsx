import { Button, type FormListOperation } from 'antd';
import { ArrowUp, Trash2 } from 'lucide-react';

/** Moves or removes a row of a form's list, which keeps at least one. */
export function RowButtons({
  index,
  count,
  list,
}: {
  index: number;
  count: number;
  list: FormListOperation;
}) {
  return (
    <>
      <Button
        aria-label="Move up"
        icon={<ArrowUp size={16} />}
        disabled={index === 0}
        onClick={() => list.move(index, index - 1)}
      />
      <Button
        aria-label="Remove"
        icon={<Trash2 size={16} />}
        disabled={count === 1}
        onClick={() => list.remove(index)}
      />
    </>
  );
}
