import { encodings, importTooLarge, maxImportBytes, type Encoding } from '@giftshop/contract/import/protocol';
import type { Site } from '@giftshop/contract/sites/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Alert, Button, Card, Flex, Progress as Bar, Select, Typography, Upload } from 'antd';
import { useState } from 'react';
import { Link } from 'react-router';
import { Page } from '../../components/Page';
import { download } from '../../services/api';
import { useChange } from '../../services/hooks';
import { labelOf } from '../../services/labels';
import { useSite } from '../../services/site';
import { Report } from './Report';
import { sendImport, type Progress } from './send-import';

const encodingNames: Record<Encoding, string> = {
  'utf-8': 'UTF-8 or UTF-16',
  'windows-1252': 'Windows-1252',
  macintosh: 'Mac Roman',
};

interface Run {
  file: File;
  encoding: Encoding;
  dryRun: boolean;
}

function Importer({ site }: { site: Site }) {
  const [encoding, setEncoding] = useState<Encoding>('utf-8');
  const [progress, setProgress] = useState<Progress>();
  const run = useChange(async ({ file, ...options }: Run) => {
    if (file.size > maxImportBytes) throw new Error(importTooLarge);
    setProgress({ stage: 'uploading', percent: 0 });
    return sendImport(file, { site: site.id, ...options }, setProgress);
  });
  const { data: report, variables: last, isPending } = run;
  const toStore = report ? report.created + report.changed : 0;

  function chooseEncoding(chosen: Encoding) {
    setEncoding(chosen);
    if (last?.dryRun) run.mutate({ ...last, encoding: chosen });
  }

  return (
    <>
      <Card>
        <Flex vertical gap={space.md}>
          <Upload.Dragger
            disabled={isPending}
            showUploadList={false}
            beforeUpload={(file) => {
              run.mutate({ file, encoding, dryRun: true });
              return false;
            }}
          >
            <Typography.Title level={5}>
              {last?.file.name ?? 'Choose a CSV file, or drop it here'}
            </Typography.Title>
            <Typography.Paragraph type="secondary">
              Shopify&apos;s product format, up to 200 MB, with prices in {site.currency}. It is checked
              first, and nothing is stored until you apply it.
            </Typography.Paragraph>
          </Upload.Dragger>
          <Select
            aria-label="Encoding"
            prefix="Encoding:"
            disabled={isPending}
            style={{ width: 260 }}
            options={encodings.map((value) => ({ value, label: encodingNames[value] }))}
            value={encoding}
            onChange={chooseEncoding}
          />
          {isPending && progress && (
            <Bar
              percent={progress.percent}
              status="active"
              format={(percent) => `${labelOf(progress.stage)} ${percent}%`}
            />
          )}
        </Flex>
      </Card>
      {run.error && <Alert type="error" showIcon title={run.error.message} />}
      {last && report?.errors.length === 0 && (
        <Alert
          showIcon
          type={last.dryRun ? 'info' : 'success'}
          title={
            !last.dryRun
              ? 'The products are imported.'
              : toStore > 0
                ? `The file is ready to be imported to ${site.region}.`
                : 'This file changes nothing.'
          }
          action={
            !last.dryRun ? (
              <Link to="/products">View products</Link>
            ) : (
              toStore > 0 && (
                <Button type="primary" onClick={() => run.mutate({ ...last, dryRun: false })}>
                  Apply import
                </Button>
              )
            )
          }
        />
      )}
      {report && <Report report={report} />}
    </>
  );
}

export default function Import() {
  const site = useSite();
  const exporting = useChange(() => download(`/admin/export?site=${site.id}`, `products-${site.id}.csv`));
  return (
    <Page
      title="Import and export"
      hint="Products are matched by handle. A column that the file lacks leaves stored values alone."
      actions={
        <Button loading={exporting.isPending} onClick={() => exporting.mutate()}>
          Export all products
        </Button>
      }
    >
      <Importer site={site} />
    </Page>
  );
}
