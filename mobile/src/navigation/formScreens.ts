// Metro puts whatever two chunks share into the first download. These screens share zod and the form library,
// so on the web they are one chunk.
export { SignIn } from '../screens/account/SignIn';
export { Checkout } from '../screens/checkout/Checkout';
export { OrderConfirmation } from '../screens/checkout/OrderConfirmation';
export { OrderDetail } from '../screens/orders/OrderDetail';
export { Orders } from '../screens/orders/Orders';
export { ReturnRequest } from '../screens/returns/ReturnRequest';
export { NewSupportThread } from '../screens/support/NewSupportThread';
export { Support } from '../screens/support/Support';
export { SupportThread } from '../screens/support/SupportThread';
