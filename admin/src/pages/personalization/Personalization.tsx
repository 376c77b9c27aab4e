import type { Field } from '@giftshop/contract/personalization/fields';
import {
  type DraftArtwork,
  type Setup,
  setupChangeSchema,
} from '@giftshop/contract/personalization/staff-schemas';
import { Alert, Button, Card, Checkbox, Empty, Tabs } from 'antd';
import { useEffect, useState } from 'react';
import { useParams } from 'react-router';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { PictureUpload } from '../../components/PictureUpload';
import { api } from '../../services/api';
import { useChange, useFreshCopy } from '../../services/hooks';
import { useUnsavedChanges } from '../../services/unsaved';
import { ArtworkEditor } from './ArtworkEditor';
import { newArtwork, withExamples } from './draft';
import { FieldsCard } from './FieldsCard';

/** Such as "fields › 2 › label: Too small". */
function firstProblem(draft: Setup): string | undefined {
  const issue = setupChangeSchema.safeParse(draft).error?.issues[0];
  const place = issue?.path
    .filter((part) => part !== 'artwork' && part !== 'design')
    .map((part) => (typeof part === 'number' ? part + 1 : String(part)));
  return issue && `${place?.join(' › ')}: ${issue.message}`;
}

const layoutCount = ({ styles }: Setup) =>
  new Set(styles.flatMap(({ artwork }) => (artwork ? JSON.stringify(artwork.design) : []))).size;

function Editor({ path, stored }: { path: string; stored: Setup }) {
  const [saved, setSaved] = useState(stored);
  const [draft, setDraft] = useState(stored);
  const [styleId, setStyleId] = useState(stored.styles[0]?.id);
  const [shareLayout, setShareLayout] = useState(layoutCount(stored) <= 1);
  const save = useChange(async (setup: Setup) => {
    const { data } = await api.put<Setup>(path, setup);
    setSaved(data);
    setDraft((now) => (now === setup ? data : now));
  }, 'Saved. Placed orders keep the design that they were ordered with.');
  const setUnsaved = useUnsavedChanges();
  useEffect(() => setUnsaved(draft !== saved));

  const { fields, styles } = draft;
  const artwork = styles.find(({ id }) => id === styleId)?.artwork;
  const problem = firstProblem(draft);

  function setArtwork(changed: DraftArtwork | null) {
    const layout = shareLayout && changed && changed.design !== artwork?.design && { design: changed.design };
    setDraft((now) => ({
      ...now,
      styles: now.styles.map((style) => ({
        ...style,
        artwork: style.id === styleId ? changed : style.artwork && { ...style.artwork, ...layout },
      })),
    }));
  }

  function startArtwork(blank: string) {
    const model = styles.find((style) => style.artwork)?.artwork;
    setArtwork(model ? { ...model, blank } : newArtwork(blank, fields));
  }

  function addField(field: Field) {
    const withExample = (old: DraftArtwork | null) =>
      old && { ...old, preset: withExamples(old.preset, [field]) };
    setDraft({
      ...draft,
      fields: [...fields, field],
      styles: styles.map((style) => ({ ...style, artwork: withExample(style.artwork) })),
    });
  }

  return (
    <Page
      title={draft.title}
      hint="What shoppers fill in, and where it goes on the product."
      actions={
        <Button
          type="primary"
          loading={save.isPending}
          disabled={draft === saved || Boolean(problem)}
          onClick={() => save.mutate(draft)}
        >
          Save
        </Button>
      }
    >
      {problem && <Alert type="error" showIcon title={problem} />}
      <FieldsCard
        fields={fields}
        onChange={(changed) => setDraft({ ...draft, fields: changed })}
        onAdd={addField}
      />
      <Tabs
        activeKey={styleId}
        items={styles.map(({ id, styleName }) => ({ key: id, label: styleName }))}
        tabBarStyle={{ margin: 0 }}
        tabBarExtraContent={
          styles.length > 1 && (
            <Checkbox checked={shareLayout} onChange={({ target }) => setShareLayout(target.checked)}>
              Layout changes apply to every style
            </Checkbox>
          )
        }
        onChange={setStyleId}
      />
      {artwork ? (
        <ArtworkEditor
          key={styleId}
          artwork={artwork}
          fields={fields}
          locale={draft.locale}
          onChange={setArtwork}
        />
      ) : (
        <Card>
          <Empty description="This style has no design, so shoppers see their values as plain text. A square photograph, taken straight on, works best.">
            <PictureUpload
              label="Upload a photograph of the blank"
              onUploaded={({ blank }) => startArtwork(blank)}
            />
          </Empty>
        </Card>
      )}
    </Page>
  );
}

export default function Personalization() {
  const path = `/admin/products/${encodeURIComponent(useParams().id ?? '')}/personalization`;
  return (
    <Loaded query={useFreshCopy<Setup>(path)}>
      {(stored) => stored && <Editor key={path} path={path} stored={stored} />}
    </Loaded>
  );
}
