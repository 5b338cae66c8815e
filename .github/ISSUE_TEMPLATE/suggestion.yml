name: Suggest an improvement
description: Something would make work at your counter easier.
labels: [enhancement]
body:
  - type: markdown
    attributes:
      value: >
        Talakita works without internet or an account, so every new feature
        must work offline too.
  - type: textarea
    id: use_case
    attributes:
      label: What do you need to do at the counter?
      description: Say how often it comes up and how you handle it today.
    validations:
      required: true
  - type: textarea
    id: proposal
    attributes:
      label: How could Talakita help?
