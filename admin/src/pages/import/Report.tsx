import type { ImportReport } from '@giftshop/contract/import/protocol';
import { Alert } from 'antd';
import { Figures } from '../../components/Figures';

function Messages({ type, title, texts }: { type: 'error' | 'warning'; title: string; texts: string[] }) {
  const list = (
    <ul>
      {texts.map((text, index) => (
        <li key={index}>{text}</li>
      ))}
    </ul>
  );
  return texts.length > 0 && <Alert type={type} showIcon title={title} description={list} />;
}

export function Report({ report }: { report: ImportReport }) {
  const { created, changed, unchanged, variants, warnings, errors } = report;
  if (errors.length > 0)
    return (
      <Messages
        type="error"
        title="Nothing was stored. Correct the file and choose it again."
        texts={errors}
      />
    );
  return (
    <>
      <Figures
        figures={[
          { title: 'New products', value: created },
          { title: 'Changed', value: changed },
          { title: 'Unchanged', value: unchanged },
          { title: 'Styles in the file', value: variants },
        ]}
      />
      <Messages type="warning" title="These do not stop the import" texts={warnings} />
    </>
  );
}
