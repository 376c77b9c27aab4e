import type { ProductForm, StaffProduct } from '@giftshop/contract/products/schemas';
import { Button, Drawer, Flex, Form } from 'antd';
import { useNavigate } from 'react-router';
import { Loaded } from '../../components/Loaded';
import { api } from '../../services/api';
import { useChange, useFreshCopy } from '../../services/hooks';
import { useSite, useSites } from '../../services/site';
import { useUnsavedChanges } from '../../services/unsaved';
import { Details } from './Details';
import { newStyle, Styles } from './Styles';

export const newProductId = 'new';

const emptyForm: ProductForm = {
  title: '',
  description: '',
  shape: '',
  categoryIds: [],
  occasionTags: [],
  recipientTags: [],
  tags: [],
  christmasCollection: null,
  active: true,
  styles: [newStyle()],
};

const formOf = (product: StaffProduct) =>
  ({
    ...product,
    styles: product.styles.map((style) => ({ ...style, stockWas: style.stock })),
  }) as ProductForm;

/** `onClose` navigates, so the frame asks before edits are lost. */
export function ProductDrawer({ id, onClose }: { id: string; onClose(): void }) {
  const [form] = Form.useForm<ProductForm>();
  const setUnsaved = useUnsavedChanges();
  const navigate = useNavigate();
  const isNew = id === newProductId;
  const path = `/admin/products/${encodeURIComponent(id)}`;
  const query = useFreshCopy<StaffProduct>(isNew ? null : path);
  const chosen = useSite();
  const site = useSites().sites.find((it) => it.id === query.data?.siteId) ?? chosen;

  const save = useChange(async () => {
    // With `true`, the styles that were never unfolded are included.
    const values = form.getFieldsValue(true) as ProductForm;
    const body = { ...values, christmasCollection: values.christmasCollection ?? null };
    await (isNew ? api.post('/admin/products', body, { params: { site: site.id } }) : api.put(path, body));
    setUnsaved(false);
    onClose();
  }, 'Saved');

  return (
    <Drawer
      open
      size={820}
      title={isNew ? 'New product' : (query.data?.title ?? 'Product')}
      onClose={onClose}
      footer={
        <Flex justify="space-between">
          <Button
            disabled={isNew}
            onClick={() => void navigate(`/products/${encodeURIComponent(id)}/personalization`)}
          >
            Personalization and design
          </Button>
          <Button
            type="primary"
            disabled={query.data === undefined}
            loading={save.isPending}
            onClick={form.submit}
          >
            Save
          </Button>
        </Flex>
      }
    >
      <Loaded query={query}>
        {(product) => (
          <Form
            form={form}
            name="product"
            layout="vertical"
            requiredMark={false}
            scrollToFirstError
            initialValues={product ? formOf(product) : emptyForm}
            onValuesChange={() => setUnsaved(true)}
            onFinish={() => save.mutate()}
          >
            <Details siteId={site.id} handle={product?.handle} />
            <Styles currency={site.currency} />
          </Form>
        )}
      </Loaded>
    </Drawer>
  );
}
