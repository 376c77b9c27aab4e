import type { Category } from '@giftshop/contract/catalog/schemas';
import type { Site } from '@giftshop/contract/sites/schemas';
import type { CategoryList } from '@giftshop/contract/sites/staff-schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Flex, Form, Input } from 'antd';
import { ArrowUp, Plus, Trash2 } from 'lucide-react';
import { FormDialog, requiredText } from '../../components/FormDialog';
import { Loaded } from '../../components/Loaded';
import { api } from '../../services/api';
import { useRead } from '../../services/hooks';

function Rows() {
  const form = Form.useFormInstance();
  return (
    <Form.List name="categories">
      {(rows, { add, remove, move }) => (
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
              <Button
                aria-label="Move up"
                icon={<ArrowUp size={16} />}
                disabled={name === 0}
                onClick={() => move(name, name - 1)}
              />
              <Button aria-label="Remove" icon={<Trash2 size={16} />} onClick={() => remove(name)} />
            </Flex>
          ))}
          <Button icon={<Plus size={16} />} onClick={() => add()}>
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
