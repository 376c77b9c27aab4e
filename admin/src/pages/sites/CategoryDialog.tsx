import type { Category } from '@giftshop/contract/catalog/schemas';
import type { Site } from '@giftshop/contract/sites/schemas';
import type { CategoryList } from '@giftshop/contract/sites/staff-schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Flex, Form, Input } from 'antd';
import { Plus } from 'lucide-react';
import { FormDialog, requiredText } from '../../components/FormDialog';
import { Loaded } from '../../components/Loaded';
import { RowButtons } from '../../components/RowButtons';
import { api } from '../../services/api';
import { useRead } from '../../services/hooks';

function Rows() {
  const form = Form.useFormInstance();
  return (
    <Form.List name="categories">
      {(rows, list) => (
        <>
          {rows.map(({ key, name }) => (
            <Flex key={key} gap={space.xs}>
              <Form.Item name={[name, 'name']} rules={requiredText} messageVariables={{ label: 'a name' }}>
                <Input aria-label="Name" placeholder="Name" />
              </Form.Item>
              <Form.Item name={[name, 'slug']} rules={requiredText} messageVariables={{ label: 'a slug' }}>
                <Input
                  aria-label="Slug"
                  placeholder="Slug, for imports"
                  disabled={!!form.getFieldValue(['categories', name, 'id'])}
                />
              </Form.Item>
              <RowButtons index={name} count={rows.length} list={list} />
            </Flex>
          ))}
          <Button icon={<Plus size={16} />} onClick={() => list.add()}>
            Add a category
          </Button>
        </>
      )}
    </Form.List>
  );
}

export function CategoryDialog({ site, onClose }: { site: Site; onClose(): void }) {
  return (
    <Loaded query={useRead<Category[]>('/categories', { site: site.id })}>
      {(categories) => (
        <FormDialog<CategoryList>
          title={`Categories of ${site.region}`}
          initialValues={{ categories }}
          save={(list) => api.put(`/admin/sites/${site.id}/categories`, list)}
          onClose={onClose}
        >
          <Rows />
        </FormDialog>
      )}
    </Loaded>
  );
}
