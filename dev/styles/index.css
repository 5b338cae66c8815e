@import './fonts.css';
@import './page.css';
@import './phoneBehavior.css';
@import './frame.css';
@import './standIns.css';
