// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export const OPERATIONS = {
  getAccount: { method: 'get', path: '/api/account' },
  getMedia: { method: 'get', path: '/api/media/{mediaId}' },
  listNotifications: { method: 'get', path: '/api/notifications' },
  listPeople: { method: 'get', path: '/api/families/{familyId}/people' },
  listPosts: { method: 'get', path: '/api/families/{familyId}/posts' },
  createPost: { method: 'post', path: '/api/families/{familyId}/posts' },
  createUpload: { method: 'post', path: '/api/uploads' },
  appendUpload: { method: 'patch', path: '/api/uploads/{mediaId}' },
} as const;
