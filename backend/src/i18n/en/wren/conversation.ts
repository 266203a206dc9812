export const conversation = {
tooLong: 'That’s more than I can follow. Please ask me one thing, in under {{wordCount}} words.',
help: 'I’m Wren, built into Linden. I use no AI model and no outside service, only what your family has shared here. Ask me about:\n{{abilities}}',
abilities: ['birthdays and ages','how two people are related, and someone’s parents, children or siblings','when and where an event is, and who’s coming','flights, and where someone is staying','what’s on a wish list','a story question to ask, or what a relative wrote about something','a draft birthday or thank-you message'],
thanked: 'You’re welcome!', dismissed: 'All right. Ask me whenever you like.',
declined: 'Sorry, I can’t answer that one. I can help with:\n{{abilities}}',
declinedWithOffer: 'Sorry, I can’t answer that one. The nearest I can answer is “{{offer}}” Would you like that?',
secretRefused: 'I can’t help with that. I never look at surprises or anything private, so I can’t give one away.',
actionRefused: 'Sorry, I can’t change anything; I only look things up. Say “help” to see what I can answer.',
confirmOption: 'Do you mean {{option}}?', chooseOption: 'Which one do you mean: {{options}}?', otherOption: 'another',
} as const;
