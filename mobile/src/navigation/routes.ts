import type { Filters, Sort } from '@giftshop/contract/catalog/schemas';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Christmas: undefined;
  Wishlist: undefined;
  Cart: undefined;
  Profile: undefined;
};

export interface ResultsParams extends Filters {
  q?: string;
  sort?: Sort;
}

/** Params appear in the address bar, so they hold ids and short text only. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SitePicker: undefined;
  Search: { q?: string } | undefined;
  Results: ResultsParams | undefined;
  Deals: undefined;
  GiftFinder: undefined;
  Product: {
    productId: string;
    variantId?: string;
    cartLineId?: string;
    orderId?: string;
    orderLineId?: string;
    fromWishlist?: boolean;
  };
  /** Without `next`, signing in returns to the screen before. */
  SignIn:
    | {
        next?: 'Checkout' | 'Orders' | 'Support' | 'Inbox' | 'NotificationSettings';
        /** The heart that a guest tapped. */
        saveProductId?: string;
        saveVariantId?: string;
        expired?: boolean;
      }
    | undefined;
  Checkout: undefined;
  OrderConfirmation: { orderId: string };
  Orders: undefined;
  OrderDetail: { orderId: string };
  ReturnRequest: { orderId: string };
  SharedWishlist: { token: string };
  Inbox: undefined;
  NotificationSettings: undefined;
  Support: undefined;
  NewSupportThread: { orderId?: string; productId?: string } | undefined;
  SupportThread: { threadId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends StackParams {}
  }
}
