export const stories = {
  noPromptOnTopic: 'I have no question about that, but here is another.',
  askFamily: 'Ask the family: “{{prompt}}”',
  askPerson: 'Try asking {{name}}: “{{prompt}}”',
  askAnyone: 'Try asking: “{{prompt}}”',
  unknownAuthor: 'Someone',
  quote: '{{name}} wrote: “{{quote}}”',
  quoteWithTitle: '{{name}} wrote, in “{{title}}”: “{{quote}}”',
  postLink: '{{name}}’s post',
  storyLink: '{{name}}’s story',
  missingTopic: 'What topic should I look for? For example: “What did Grandma write about school?”',
  nothingByPerson: 'I couldn’t find anything that {{name}} has shared with the whole family about that.',
  nothingByAnyone: 'I couldn’t find anything that anyone has shared with the whole family about that.',
} as const;
