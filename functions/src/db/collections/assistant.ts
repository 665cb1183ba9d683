export const assistantCollections = {};
