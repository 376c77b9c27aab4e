import type { ProductForm, StaffProduct } from '@giftshop/contract/products/schemas';
import { App, Button, Drawer, Flex, Form } from 'antd';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { Loaded } from '../../components/Loaded';
import { api } from '../../services/api';
import { useChange } from '../../services/hooks';
import { useSite, useSites } from '../../services/site';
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

export function ProductDrawer({ id, onClose }: { id: string; onClose(): void }) {
  const [form] = Form.useForm<ProductForm>();
  const [isEdited, setEdited] = useState(false);
  const { modal } = App.useApp();
  const navigate = useNavigate();
  const isNew = id === newProductId;
  const path = `/admin/products/${encodeURIComponent(id)}`;
  // Never from the cache: a form filled from an old copy would save old prices.
  const query = useQuery({
    queryKey: [path],
    queryFn: async () => (isNew ? null : (await api.get<StaffProduct>(path)).data),
    gcTime: 0,
  });
  const chosen = useSite();
  const site = useSites().sites.find((it) => it.id === query.data?.siteId) ?? chosen;

  const save = useChange(async () => {
    // With `true`, the styles that were never unfolded are included.
    const values = form.getFieldsValue(true) as ProductForm;
    const body = { ...values, christmasCollection: values.christmasCollection ?? null };
    await (isNew ? api.post('/admin/products', body, { params: { site: site.id } }) : api.put(path, body));
    onClose();
  }, 'Saved');

  const leave = (go: () => void) =>
    isEdited
      ? modal.confirm({
          title: 'Discard your changes?',
          okText: 'Discard',
          cancelText: 'Keep editing',
          onOk: go,
        })
      : go();

  return (
    <Drawer
      open
      size={820}
      title={isNew ? 'New product' : (query.data?.title ?? 'Product')}
      onClose={() => leave(onClose)}
      footer={
        <Flex justify="space-between">
          <Button
            disabled={isNew}
            onClick={() => leave(() => void navigate(`/products/${id}/personalization`))}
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
            onValuesChange={() => setEdited(true)}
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
