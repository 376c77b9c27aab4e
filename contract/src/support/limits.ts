export const supportTopics = ['order', 'customDesign', 'returns', 'payment', 'other'] as const;
export type SupportTopic = (typeof supportTopics)[number];

export const threadStatuses = ['open', 'answered', 'closed'] as const;
export type ThreadStatus = (typeof threadStatuses)[number];

export const maxMessageLength = 2000;
export const maxMessagesPerThread = 200;
export const maxThreadsPerDay = 20;
